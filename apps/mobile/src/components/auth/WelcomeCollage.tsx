import { assetIdOf } from '@junk-journal/rules';
import { Image } from 'expo-image';
import { StyleSheet, View } from 'react-native';
import { starterAssetModule } from '@/lib/starter-assets';

const PIECES = [
  { slug: 'papers/old-ledger', left: 34, top: 22, width: 112, height: 149, turn: -9 },
  { slug: 'papers/tea-stained', left: 116, top: 14, width: 118, height: 157, turn: 5 },
  { slug: 'botanicals/herb', left: 168, top: 72, width: 100, height: 100, turn: 12 },
  { slug: 'objects/camera', left: 20, top: 92, width: 88, height: 88, turn: -10 },
  { slug: 'botanicals/rose', left: 96, top: 44, width: 112, height: 112, turn: -6 },
  { slug: 'tape/gingham-rose', left: 128, top: 4, width: 100, height: 24, turn: -3 },
  { slug: 'animals/butterfly', left: 12, top: 2, width: 68, height: 68, turn: -18 },
];

export function WelcomeCollage() {
  return (
    <View aria-hidden style={styles.collage}>
      {PIECES.map(({ slug, turn, ...box }) => (
        <Image
          key={slug}
          alt=""
          source={starterAssetModule(assetIdOf(slug))}
          contentFit="contain"
          style={[styles.piece, box, { transform: [{ rotate: `${turn}deg` }] }]}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  collage: { width: 270, height: 190 },
  piece: { position: 'absolute' },
});
