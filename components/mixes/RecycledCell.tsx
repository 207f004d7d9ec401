// iOS and Android order focus by screen position, so a recycled cell needs no reordering.
export { View as RecycledCell } from 'react-native';
