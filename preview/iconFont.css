@font-face {
  font-family: MaterialDesignIcons;
  font-display: block;
  src: url('../node_modules/@react-native-vector-icons/material-design-icons/fonts/MaterialDesignIcons.ttf');
}
