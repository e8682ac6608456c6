/** The accounts that server/dev/sample_data/accounts.py creates. */
export const SAMPLE_EMAILS = {
  newUser: "new@example.com",
  noCredits: "nocredits@example.com",
  fullCollection: "full@example.com",
  subscriber: "subscriber@example.com",
  editor: "editor@example.com",
};

export const SAMPLE_PASSWORD = "druzy-sample";
