@font-face {
  font-family: Jost-Regular;
  src: url('../assets/fonts/Jost-Regular.ttf');
}
@font-face {
  font-family: Jost-SemiBold;
  src: url('../assets/fonts/Jost-SemiBold.ttf');
}
@font-face {
  font-family: DMMono-Medium;
  src: url('../assets/fonts/DMMono-Medium.ttf');
}
@font-face {
  font-family: MaterialDesignIcons;
  src: url('@react-native-vector-icons/material-design-icons/fonts/MaterialDesignIcons.ttf');
}

html,
body,
#root {
  height: 100%;
  margin: 0;
  overflow: hidden;
  background: #171513;
  color-scheme: dark;
}

#root {
  display: flex;
}
