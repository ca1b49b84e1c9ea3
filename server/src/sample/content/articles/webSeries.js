export const WEB_SERIES = [
  {
    age: "4 h",
    title: "Night Court Nagpur renewed for a third season",
    cover: "court violet",
    by: "raghav_desk",
    tags: ["Night Court Nagpur", "Mrinal Deshkar", "Rang+"],
    body: [
      "The court is back in session. Rang+ has ordered eight more episodes of <strong>Night Court Nagpur</strong>, with Mrinal Deshkar returning as the sleepless Judge Wankhede.",
      { heading: "One case, one night" },
      "The new season follows a single hearing from ten at night until dawn. It starts with a stolen crate of oranges. “It does not end with oranges,” says the showrunner.",
      {
        art: "bun violet",
        alt: "A woman with flowers in her hair, in profile",
        caption: "Mrinal Deshkar also directs two episodes.",
      },
      "Filming starts in six weeks. The broken ceiling fan has been confirmed.",
    ],
  },
  {
    age: "14 h",
    title: "Flat 4B Forever shot its finale in a single take",
    cover: "rain violet",
    tags: ["Flat 4B Forever", "Rang+"],
    body: [
      "Thirty-four minutes, four flatmates, one sofa that has to go down four floors. The finale of the rent-day comedy has no cuts, and took eleven attempts.",
      "The one you saw is the ninth. The pressure cooker that interrupts the big apology belonged to a real neighbour, who now has a line in the credits.",
    ],
  },
  {
    age: "33 h",
    title: "पिन कोड पहाड़: एक डाकिया, ग्यारह गाँव और बहुत सारा दिल",
    cover: "train jade",
    tags: ["Pin Code Pahad"],
    body: [
      "न गोली, न गाली, न कोई बड़ा सितारा। फिर भी पहाड़ के एक डाकिये की यह कहानी तीन हफ़्तों से सबसे ज़्यादा देखी जा रही है।",
      { heading: "गाँव वाले ही कलाकार" },
      "चालीस में से बत्तीस कलाकारों ने पहले कभी कैमरा नहीं देखा था। आमा बनी बसंती देवी ने अपने संवाद ख़ुद बदले, क्योंकि “ऐसे कोई नहीं बोलता।”",
    ],
  },
  {
    age: "80 h",
    title: "Mrinal Deshkar spent a month in the back row of a real court",
    cover: "court midnight",
    tags: ["Mrinal Deshkar", "Night Court Nagpur"],
    body: [
      "She went looking for speeches and found paperwork. “Nobody shouts,” she says. “A life changes, and someone asks for the stapler.”",
      {
        quote:
          "The best judge I watched took off her glasses whenever she believed a witness. I stole that.",
      },
      "Viewers have since found the gesture in eleven episodes. She says that there are twelve.",
    ],
  },
  {
    age: "9 d",
    title: "Rang+ adds audio description to every original",
    cover: "rangoli violet",
    by: "raghav_desk",
    tags: ["Rang+", "Flat 4B Forever", "Pin Code Pahad"],
    body: [
      "All of the service’s own series now carry described audio in Hindi and English, written with blind viewers and recorded by the casts.",
      "The track is in the audio menu, and is included in downloads. Films follow later in the year.",
    ],
  },
  {
    age: "12 d",
    title: "Three series you can finish before the weekend does",
    cover: "kites midnight",
    tags: ["Pin Code Pahad", "Flat 4B Forever", "Night Court Nagpur"],
    body: [
      "None of these runs over five hours a season, and all of them know how to end.",
      { heading: "For the evening: Flat 4B Forever" },
      "Four flatmates and one working geyser.",
      { heading: "For after midnight: Night Court Nagpur" },
      "Small cases, large consequences.",
      { heading: "For the morning after: Pin Code Pahad" },
      "You will look up train tickets.",
    ],
  },
];
