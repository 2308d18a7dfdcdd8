import caveat from '@expo-google-fonts/caveat/400Regular/Caveat_400Regular.ttf';
import ebGaramond from '@expo-google-fonts/eb-garamond/400Regular/EBGaramond_400Regular.ttf';
import greatVibes from '@expo-google-fonts/great-vibes/400Regular/GreatVibes_400Regular.ttf';
import imFellEnglishSc from '@expo-google-fonts/im-fell-english-sc/400Regular/IMFellEnglishSC_400Regular.ttf';
import laBelleAurore from '@expo-google-fonts/la-belle-aurore/400Regular/LaBelleAurore_400Regular.ttf';
import patrickHand from '@expo-google-fonts/patrick-hand/400Regular/PatrickHand_400Regular.ttf';
import permanentMarker from '@expo-google-fonts/permanent-marker/400Regular/PermanentMarker_400Regular.ttf';
import rye from '@expo-google-fonts/rye/400Regular/Rye_400Regular.ttf';
import shareTechMono from '@expo-google-fonts/share-tech-mono/400Regular/ShareTechMono_400Regular.ttf';
import specialElite from '@expo-google-fonts/special-elite/400Regular/SpecialElite_400Regular.ttf';
import type { FontName } from '@junk-journal/records';
import { useFonts } from 'expo-font';

export const FONT_FILES: Record<FontName, number> = {
  caveat,
  'patrick-hand': patrickHand,
  'la-belle-aurore': laBelleAurore,
  'great-vibes': greatVibes,
  'special-elite': specialElite,
  'eb-garamond': ebGaramond,
  'im-fell-english-sc': imFellEnglishSc,
  rye,
  'permanent-marker': permanentMarker,
  'share-tech-mono': shareTechMono,
};

/** Lets `Text` and `TextInput` take a `FontName` as their `fontFamily`. True once they can. */
export const useJournalFonts = (): boolean => useFonts(FONT_FILES)[0];
