export const KDRAMA = [
  {
    age: "95 min",
    title: "Winter Letters gets a Hindi dub next month",
    cover: "lanterns frost",
    tags: ["Winter Letters", "Rang+", "Han Seo-rin"],
    body: [
      "The drama that had half the country crying over a post office is about to reach the other half. All sixteen episodes of <strong>Winter Letters</strong> arrive in Hindi on Rang+ next month, with Tamil and Telugu to follow.",
      { clip: "lanterns", caption: "The lantern street from the opening titles." },
      { heading: "From aap to tum" },
      "The leads drop formal speech in episode nine, a moment that English subtitles could only footnote. “Hindi does it in one word,” says the dub’s writer. “It was the easiest line in the show, and I still cried.”",
      "The songs stay in Korean, and the subtitled version is not going anywhere.",
    ],
  },
  {
    age: "20 h",
    title: "Han Seo-rin will meet fans in Mumbai and Shillong",
    cover: "waves frost",
    tags: ["Han Seo-rin", "Winter Letters"],
    body: [
      "The Winter Letters star makes her first visit to India in two months. Shillong was added after fans there posted her agency 4,000 handwritten letters.",
      { heading: "Tickets" },
      {
        list: [
          "Seats go by ballot, two to a person.",
          "Entering the ballot is free.",
          "Both evenings have Hindi and English interpreters.",
        ],
      },
      'The organisers warn that <a href="https://example.com/fan-meeting">their own page</a> is the only place to apply.',
    ],
  },
  {
    age: "52 h",
    title: "Ninth Hill Lantern Shop is the comfort watch of the season",
    cover: "lanterns dusk",
    by: "raghav_desk",
    tags: ["Ninth Hill Lantern Shop", "Byeolbit TV"],
    body: [
      "Each lantern in the shop burns for one evening of somebody’s past. Customers may visit it, but may change nothing. From that small rule comes the gentlest fantasy in years.",
      "Start with episode three, in which a retired driver asks for an ordinary Tuesday dinner. Keep water nearby, and ring your parents afterwards.",
    ],
  },
  {
    age: "7 d",
    title: "Yoon Tae-gyeom boards Last Tram to Haneul for a second season",
    cover: "train frost",
    tags: ["Yoon Tae-gyeom", "Last Tram to Haneul", "Byeolbit TV"],
    body: [
      "Television’s saddest second lead is finally first on the call sheet. Yoon Tae-gyeom plays the new driver of a tram that stops only for people with something left to say.",
      "“I have held the umbrella for other couples in four dramas,” he said at the script reading. “I am told that this time I may stand under it.”",
    ],
  },
  {
    age: "11 d",
    title: "पहला के-ड्रामा देखना है? इन तीन से शुरू कीजिए",
    cover: "lanterns violet",
    tags: ["Winter Letters", "Ninth Hill Lantern Shop", "Last Tram to Haneul"],
    body: [
      "सोलह एपिसोड, एक पूरी कहानी, और कोई लीप नहीं। अपने मूड के हिसाब से चुनिए।",
      {
        list: [
          "<strong>Winter Letters</strong>: धीमी आँच वाली प्रेम कहानी।",
          "<strong>Ninth Hill Lantern Shop</strong>: पूरे परिवार के साथ देखने लायक़।",
          "<strong>Last Tram to Haneul</strong>: थोड़ा रहस्य, ढेर सारे आँसू।",
        ],
      },
      "एक सलाह: “बस एक और एपिसोड” पर भरोसा मत कीजिए।",
    ],
  },
];
