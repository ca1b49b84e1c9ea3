const ofType = (type, rows) =>
  rows.map(([name, aliases, art, releaseInDays]) => ({ type, name, aliases, art, releaseInDays }));

/** All invented. A row is the name, other names, artwork and, for a film, the days until its release. */
export const ENTITIES = [
  ...ofType("show", [
    ["Dil Ki Dehleez", ["DKD", "दिल की दहलीज़"], "haveli dusk"],
    ["Winter Letters", ["겨울 편지"], "lanterns frost"],
    ["Night Court Nagpur", ["NCN"], "court violet"],
    ["Ira Ki Udaan", ["IKU", "इरा की उड़ान"], "kites rose"],
    ["Saanjh Ke Saaye", ["साँझ के साये"], "haveli midnight"],
    ["Rasoi Ki Rani Sa", ["रसोई की रानी सा"], "chai jade"],
    ["Sur Ki Seedhi", ["सुर की सीढ़ी"], "stage violet"],
    ["Ninth Hill Lantern Shop", [], "lanterns dusk"],
    ["Last Tram to Haneul", [], "train frost"],
    ["Flat 4B Forever", [], "rain violet"],
    ["Pin Code Pahad", ["पिन कोड पहाड़"], "train jade"],
  ]),
  ...ofType("movie", [
    ["Chai Aur Chaand", ["चाय और चाँद"], "chai marigold", -47],
    ["Monsoon Express", ["मानसून एक्सप्रेस"], "train monsoon", 20],
    ["Kaagaz Ka Qila", ["काग़ज़ का क़िला"], "haveli marigold", 75],
    ["Aakhri Matinee", ["आख़िरी मैटिनी"], "stage rose", -12],
    ["Do Chhatri Door", ["दो छतरी दूर"], "rain midnight", 130],
  ]),
  ...ofType("celebrity", [
    ["Ira Malhotra", ["इरा मल्होत्रा"], "waves rose"],
    ["Devrath Sehgal", ["देवरथ सहगल"], "quiff marigold"],
    ["Kusum Talwalkar", ["कुसुम तलवलकर"], "bun dusk"],
    ["Naina Bhagwat", ["नैना भागवत"], "waves jade"],
    ["Arhaan Vohra", ["अरहान वोहरा"], "quiff monsoon"],
    ["Mrinal Deshkar", ["मृणाल देशकर"], "bun violet"],
    ["Zubin Sathe", ["ज़ुबिन साठे"], "quiff dusk"],
    ["Han Seo-rin", ["한서린"], "waves frost"],
    ["Yoon Tae-gyeom", ["윤태겸"], "quiff midnight"],
  ]),
  ...ofType("channel", [
    ["Star Rang", ["स्टार रंग"], "rangoli rose"],
    ["Rang+", ["Rang Plus"], "rangoli violet"],
    ["Jharokha TV", ["झरोखा टीवी"], "rangoli marigold"],
    ["Byeolbit TV", ["별빛 TV"], "rangoli frost"],
  ]),
];
