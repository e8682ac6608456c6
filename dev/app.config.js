const { expo } = require("../app.json");

module.exports = {
  ...expo,
  icon: `../${expo.icon}`,
  platforms: [...expo.platforms, "web"],
};
