const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);

// toastify-react-native optionally requires these icon families for its default toast, which the
// app replaces. Each would add its font to the bundle, 1.7 MB in all.
const UNUSED_ICON_FAMILIES =
  /vector-icons[\\/](AntDesign|Entypo|Feather|FontAwesome5?|Ionicons|MaterialIcons|Octicons|SimpleLineIcons)\.js$/;
config.resolver.blockList = [config.resolver.blockList, UNUSED_ICON_FAMILIES].flat();

module.exports = config;
