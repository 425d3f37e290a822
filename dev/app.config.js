const { expo: productionConfig } = require("../app.json");

const { name, slug, version, orientation, userInterfaceStyle } = productionConfig;

module.exports = {
  name,
  slug,
  version,
  orientation,
  userInterfaceStyle,
  icon: "../assets/icon.png",
  platforms: ["ios", "android", "web"],
};
