interface Credit {
  name: string;
  description: string;
  url: string;
}

interface CreditGroup {
  title: string;
  note?: string;
  credits: Credit[];
}

export const CREDIT_GROUPS: CreditGroup[] = [
  {
    title: "The guide",
    note: "The guide's entries, articles and horoscopes that come with Druzy are model-written: an AI model wrote them. Our editors can correct them.",
    credits: [
      {
        name: "Wikimedia Commons photographers",
        description: "Guide photos. Each one shows its author and licence.",
        url: "https://commons.wikimedia.org",
      },
      {
        name: "Wikipedia contributors",
        description: "Mineral data, CC BY-SA",
        url: "https://www.wikipedia.org",
      },
      { name: "Wikidata", description: "Mineral data, CC0", url: "https://www.wikidata.org" },
      {
        name: "IMA and the RRUFF Project",
        description: "The list of mineral names and formulas",
        url: "https://rruff.info/ima/",
      },
      {
        name: "gemmology-dev",
        description: "Gemstone data, MIT licence",
        url: "https://github.com/gemmology-dev",
      },
    ],
  },
  {
    title: "Identification",
    credits: [
      {
        name: "Google's MobileNetV2",
        description: "The weights that our model started from, Apache 2.0 licence",
        url: "https://github.com/google-coral/test_data",
      },
    ],
  },
  {
    title: "Training photos",
    note: "The model learned from photos in about 200 public collections, from collectors, shops, museums and researchers. Most state no licence. These are the largest.",
    credits: [
      {
        name: "minerology-quiz",
        description: "Mineral photos gathered by NukeWolf",
        url: "https://github.com/NukeWolf/minerology-quiz",
      },
      {
        name: "Gemstones Images",
        description: "Gathered by LSIND, as used by Chow and Reyes-Aldasoro",
        url: "https://github.com/hybchow/gems",
      },
      {
        name: "Gemstones Images Expanded",
        description: "Gathered by fransell",
        url: "https://github.com/fransell/gemstones-cnn",
      },
      {
        name: "Minerobo Images",
        description: "Gathered by person-v132, with many photos by John Betts",
        url: "https://github.com/person-v132/Minerobo-Images",
      },
      {
        name: "Minerals Identification Dataset",
        description: "Gathered by asiedubrempong",
        url: "https://www.kaggle.com/datasets/asiedubrempong/minerals-identification-dataset",
      },
    ],
  },
  {
    title: "Places",
    credits: [
      {
        name: "GeoNames",
        description: "The list of cities, CC BY 4.0",
        url: "https://www.geonames.org",
      },
      {
        name: "© OpenStreetMap contributors",
        description: "Directory listings imported from the map, ODbL",
        url: "https://www.openstreetmap.org/copyright",
      },
    ],
  },
  {
    title: "Design",
    credits: [
      {
        name: "Gather",
        description: "Druzy's look and layout grew from this app by spencerc99",
        url: "https://github.com/spencerc99/gather",
      },
      {
        name: "Inter",
        description: "The typeface, by Rasmus Andersson, SIL Open Font License",
        url: "https://rsms.me/inter/",
      },
      {
        name: "Ionicons",
        description: "The icons, by Ionic, MIT licence",
        url: "https://ionic.io/ionicons",
      },
    ],
  },
];
