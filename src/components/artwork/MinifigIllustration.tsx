import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { MINIFIG_IMAGES } from './artworkImages';

export function MinifigIllustration(): ReactElement {
  return <Image source={MINIFIG_IMAGES.blueJacket} contentFit="contain" style={styles.image} />;
}

const styles = StyleSheet.create({ image: { width: 104, height: 104 } });
