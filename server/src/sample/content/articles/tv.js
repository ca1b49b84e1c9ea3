export const TV = [
  {
    age: "25 min",
    title: "Ira Malhotra returns to television after six years",
    cover: "haveli dusk",
    tags: ["Ira Malhotra", "Dil Ki Dehleez", "Star Rang"],
    body: [
      "She left at the top of the ratings and said she would come back only for a part that frightened her. Ira Malhotra has found it: she joins <strong>Dil Ki Dehleez</strong> next week, in a role the makers have kept quiet for eight months.",
      "The secret took work. She was on the call sheet as “Electrician 2”, and shot her first scene at four in the morning with a crew of nine.",
      { heading: "One page changed her mind" },
      "Malhotra had turned the show down twice. The third time the writers sent no contract and no story, only a single scene, in which a woman stands outside her own front door and cannot knock.",
      {
        quote:
          "I read it in the kitchen and let the milk boil over. By the time I had cleaned the stove, I had said yes.",
      },
      {
        art: "waves rose",
        alt: "A woman in profile against a halo",
        caption: "Malhotra in the first poster for the new track.",
      },
      { heading: "What we know" },
      {
        list: [
          "She has signed for 120 episodes.",
          "Most of her scenes are with Kusum Talwalkar, her first screen mother.",
          "There is no leap, and nobody is being replaced.",
        ],
      },
      'The show stays at 9 pm. Star Rang has published <a href="https://example.com/star-rang/schedule">the week’s schedule</a>.',
    ],
  },
  {
    age: "9 h",
    title: "Dil Ki Dehleez takes the top spot as the letter track peaks",
    cover: "haveli marigold",
    by: "raghav_desk",
    tags: ["Dil Ki Dehleez", "Ira Ki Udaan", "Rasoi Ki Rani Sa"],
    body: [
      "An envelope that nobody has opened is the biggest star on television. Dil Ki Dehleez rose to 2.9 this week, its best figure since the wedding episodes.",
      { heading: "The top four" },
      {
        list: [
          "<strong>Dil Ki Dehleez</strong>: 2.9, up from 2.5",
          "<strong>Ira Ki Udaan</strong>: 2.4, steady",
          "<strong>Rasoi Ki Rani Sa</strong>: 2.1, up from 1.7",
          "<strong>Sur Ki Seedhi</strong>: 1.9, down from 2.0",
        ],
      },
      "The surprise is in third place, where a kitchen comedy with no villain has gained viewers for five weeks running.",
    ],
  },
  {
    age: "2 d",
    title: "इरा की उड़ान के 300 एपिसोड पूरे",
    cover: "kites rose",
    tags: ["Ira Ki Udaan", "Naina Bhagwat", "Star Rang"],
    body: [
      "छोटे शहर की एक लड़की के पायलट बनने की कहानी ने 300 एपिसोड पूरे कर लिए। सेट पर केक नहीं कटा; पूरी टीम ने छत पर जाकर तीन सौ पतंगें उड़ाईं।",
      { heading: "“चिट्ठियाँ ही असली इनाम हैं”" },
      "नैना भागवत बताती हैं कि उन्हें हर हफ़्ते उन लड़कियों के ख़त मिलते हैं जिन्होंने शो देखकर पढ़ाई दोबारा शुरू की।",
      { quote: "एक बच्ची ने अपनी मार्कशीट भेजी थी। वह आज भी मेरे मेकअप रूम के शीशे पर लगी है।" },
      "अगले महीने कहानी पाँच साल आगे बढ़ेगी, और इरा पहली बार कप्तान की सीट पर दिखेगी।",
    ],
  },
  {
    age: "3 d",
    title: "Sur Ki Seedhi has its final five, and a bus conductor leads them",
    cover: "stage violet",
    tags: ["Sur Ki Seedhi", "Zubin Sathe", "Jharokha TV"],
    body: [
      "The power failed halfway through Bhola’s thumri, and he kept singing. Ninety seconds without a microphone put the conductor from Gaya into the final with the season’s first perfect score.",
      { clip: "stage", caption: "The stage, relit for the final." },
      "“I have had orchestras that gave me less,” said judge Zubin Sathe. Voting opens after the next episode.",
    ],
  },
  {
    age: "5 d",
    title: "Kusum Talwalkar at 78: “Dadi is the best villain I never played”",
    cover: "bun dusk",
    tags: ["Kusum Talwalkar", "Dil Ki Dehleez"],
    body: [
      "She arrives before the lighting crew, knows everyone’s lines, and has not used glycerine in forty years. Kusum Talwalkar spoke to us between shots, shelling peas that were meant to be a prop.",
      { heading: "On saying less" },
      "“They give me a page and I ask to keep two lines. A woman who has run a house for fifty years does not explain herself. She moves a teacup.”",
      { heading: "On the letter" },
      "“I have known what is in it since my first day. My own daughter has stopped speaking to me about it.”",
    ],
  },
  {
    age: "8 d",
    title: "साँझ के साये अब रात 11 बजे, और पहले से ज़्यादा डरावना",
    cover: "haveli midnight",
    by: "raghav_desk",
    tags: ["Saanjh Ke Saaye", "Jharokha TV"],
    body: [
      "झरोखा टीवी ने अपने रहस्य धारावाहिक का समय बदल दिया है। निर्माताओं का कहना है कि देर रात के स्लॉट में वे कहानी वैसे कह पाएँगे जैसे लिखी गई थी।",
      "नया अध्याय हवेली की उस तेरहवीं खिड़की से शुरू होगा जो बाहर से दिखती है, पर अंदर से नहीं मिलती। दोपहर का दोबारा प्रसारण जारी रहेगा।",
    ],
  },
];
