export const DEHLEEZ = [
  {
    by: "mod_farah",
    title: "Forum rules and episode index",
    age: "60 d",
    quietFor: "55 d",
    state: "pinned",
    likes: 12,
    body: [
      "Welcome to the haveli. Shoes off, and four rules:",
      {
        list: [
          "Criticise characters freely, and members never.",
          "Use a spoiler for anything that has not aired everywhere.",
          "No pirated links.",
          "Actors' families are off limits.",
        ],
      },
      "Landmarks: the wedding (1), the flood (88), the locked room (203), the clock (405).",
    ],
    replies: [
      "ira_s: How do I make a spoiler?",
      "mod_farah > ira_s +3: Select the words and tap the spoiler button. It comes out [spoiler]like this[/spoiler].",
      "sunita_ji +4: हिंदी में लिख सकते हैं ना?",
      "mod_farah > sunita_ji +5: बिल्कुल! Hindi, English, Hinglish, sab chalega.",
    ],
  },
  {
    by: "tara",
    title: "Who should inherit the haveli?",
    age: "7 h",
    quietFor: "9 min",
    likes: 8,
    body: ["Forty rooms, one working bathroom, poora khandaan line mein. Decide karo."],
    poll: {
      votes: { Gauri: 8, Samar: 2, Chachi: 3, "Ramu Kaka, who does all the work": 6 },
      openFor: "5 d",
    },
    replies: [
      "vakeel_babu +3: Legally Samar. Morally Ramu Kaka. Practically the termites.",
      "zoya99: Gauri sold her bangles to fix that roof. Case closed.",
      "kabir_k > zoya99 +2: She has sold those bangles three times. How many does she have?",
      "sunita_ji +4: चाची को दे दो। कम से कम सफ़ाई तो रहेगी।",
    ],
  },
  {
    by: "zoya99",
    title: "Next week's track, from the set",
    spoiler: true,
    age: "11 h",
    quietFor: "1 h",
    likes: 5,
    body: [
      "My cousin delivers tiffins to the studio, so take this with namak.",
      "[spoiler]They have built a hill-station post office, and Samar has a suitcase.[/spoiler]",
    ],
    replies: [
      "meher_reads +2: Your cousin has a better record than the official promos.",
      "toronto_tanu: Please tell me [spoiler]Gauri goes with him[/spoiler].",
      "zoya99 > toronto_tanu +3: Two tiffins were ordered. Bas itna hi keh sakti hoon.",
    ],
  },
  {
    by: "anu_r",
    title: "Best dialogues of the month",
    age: "4 d",
    quietFor: "3 h",
    likes: 9,
    body: ["I'll start. Dadi: <em>“Ghar deewaron se nahin, chup rehne walon se khada hai.”</em>"],
    replies: [
      "sunita_ji +6: गौरी: “माफ़ कर दिया है, भूलने में समय लगेगा।”",
      "kabir_k +4: Ramu Kaka: “Main toh bas chai dene aaya tha.” Every week. Never true.",
      "meher_reads > anu_r +2: And she said it while looking at the clock. They were telling us!",
    ],
  },
  {
    by: "meher_reads",
    title: "Episode 411 written update",
    age: "28 h",
    quietFor: "22 h",
    state: "locked",
    likes: 7,
    body: [
      "The clock has stopped, and Dadi won't let the repairman in. Gauri finds a small brass key in the tulsi pot. Tauji takes a call in the garden and says “abhi nahin” four times.",
      "<strong>Precap:</strong> Gauri climbs on a stool.",
    ],
    replies: [
      "toronto_tanu +2: Thank you, Meher. You save my lunch break every day.",
      "rocky_007: 22 minute mein ek chaabi mili. Wah.",
      {
        line: "rocky_007: Only people with no life would read an update this long.",
        reports: { tara: "Abuse or bullying", sunita_ji: "Abuse or bullying" },
      },
      "mod_farah: Closing this one so that we all stay in one place. See you in the 412 thread.",
    ],
  },
  {
    by: "dupatta_diaries",
    title: "Costume and set appreciation thread",
    age: "6 d",
    quietFor: "26 h",
    likes: 11,
    body: [
      "I painted the haveli from the opening titles. Have you noticed that Gauri's dupattas always match the sky?",
      { art: "haveli rose", alt: "A painting of the haveli under a pink sky" },
    ],
    replies: [
      "tara +2: This is gorgeous. Wallpaper bana liya.",
      "anu_r: The tiny Gauri in the doorway!",
      "dupatta_diaries > anu_r +3: She took longer than all the windows together.",
    ],
  },
].map((topic) => ({ ...topic, forum: "Dil Ki Dehleez" }));
