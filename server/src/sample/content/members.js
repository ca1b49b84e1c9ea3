/** The username behind each printed sign-in. */
export const SIGN_INS = { member: "anu_r", editor: "nandini_desk", moderator: "mod_farah" };

const DEHLEEZ = "Dil Ki Dehleez";
const LETTERS = "Winter Letters";
const COURT = "Night Court Nagpur";
const UDAAN = "Ira Ki Udaan";
const CHAAND = "Chai Aur Chaand";
const EXPRESS = "Monsoon Express";

/** `fanOf` follows both an entity's news and its forum; `follows` names other members. */
export const MEMBERS = [
  {
    username: "anu_r",
    displayName: "Anu",
    fanOf: [DEHLEEZ, LETTERS, COURT, UDAAN, CHAAND, EXPRESS, "Ira Malhotra", "Flat 4B Forever"],
    follows: ["meher_reads", "seoul_sakhi", "kabir_k", "filmy_farhan"],
  },
  {
    username: "nandini_desk",
    displayName: "Nandini Kelkar",
    role: "editor",
    fanOf: [DEHLEEZ, EXPRESS, LETTERS],
  },
  {
    username: "mod_farah",
    displayName: "Farah",
    role: "moderator",
    fanOf: [DEHLEEZ, COURT, "Star Rang"],
  },
  { username: "raghav_desk", displayName: "Raghav Sethi", role: "editor" },
  {
    username: "meher_reads",
    displayName: "Meher",
    fanOf: [DEHLEEZ, LETTERS, "Ira Malhotra"],
    follows: ["tara", "anu_r"],
  },
  { username: "kabir_k", fanOf: [DEHLEEZ, COURT, "Mrinal Deshkar"], follows: ["meher_reads"] },
  {
    username: "tara",
    fanOf: [DEHLEEZ, UDAAN, "Kusum Talwalkar"],
    follows: ["meher_reads", "anu_r"],
  },
  { username: "zoya99", fanOf: [DEHLEEZ, UDAAN, "Devrath Sehgal"], follows: ["tara"] },
  {
    username: "seoul_sakhi",
    displayName: "Seoul Sakhi",
    fanOf: [LETTERS, "Ninth Hill Lantern Shop", "Han Seo-rin", "Byeolbit TV"],
  },
  { username: "filmy_farhan", fanOf: [CHAAND, EXPRESS, "Aakhri Matinee", "Arhaan Vohra"] },
  { username: "ira_s", fanOf: [UDAAN, "Ira Malhotra", "Naina Bhagwat"], follows: ["zoya99"] },
  {
    username: "sunita_ji",
    displayName: "सुनीता जी",
    fanOf: [DEHLEEZ, "Rasoi Ki Rani Sa", "Sur Ki Seedhi"],
  },
  { username: "trp_tracker", fanOf: [DEHLEEZ, "Star Rang", "Jharokha TV"] },
  { username: "vakeel_babu", fanOf: [COURT, "Kaagaz Ka Qila", "Rang+"], follows: ["kabir_k"] },
  {
    username: "noona_neha",
    fanOf: [LETTERS, "Last Tram to Haneul", "Yoon Tae-gyeom"],
    follows: ["seoul_sakhi"],
  },
  { username: "dupatta_diaries", fanOf: [DEHLEEZ, "Saanjh Ke Saaye", "Ira Malhotra"] },
  { username: "bgm_bhakt", fanOf: [EXPRESS, "Sur Ki Seedhi", "Zubin Sathe"] },
  { username: "toronto_tanu", fanOf: [DEHLEEZ, "Flat 4B Forever"], follows: ["meher_reads"] },
  {
    username: "pahadi_pankaj",
    fanOf: ["Pin Code Pahad", CHAAND, COURT],
    follows: ["filmy_farhan"],
  },
  { username: "lurker_lata", fanOf: [DEHLEEZ, LETTERS], follows: ["meher_reads"] },
  { username: "rocky_007", fanOf: [DEHLEEZ, EXPRESS] },
];
