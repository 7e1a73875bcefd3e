import { Figtree_400Regular } from '@expo-google-fonts/figtree/400Regular';
import { Figtree_600SemiBold } from '@expo-google-fonts/figtree/600SemiBold';
import { Figtree_700Bold } from '@expo-google-fonts/figtree/700Bold';
import Ionicons from '@expo/vector-icons/Ionicons';

/** Each weight is imported by its own path, since the package index would bundle all 14 font files. */
const fontFiles = { Figtree_400Regular, Figtree_600SemiBold, Figtree_700Bold, ...Ionicons.font };

export default fontFiles;
