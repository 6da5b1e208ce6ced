import { useNavigation, useRouter } from 'expo-router';

/** Returns a function that opens a video in the Player. */
export function useOpenVideo(): (videoId: string) => void {
  const router = useRouter();
  const navigation = useNavigation();
  return (videoId) => {
    // Opening a video reorders the list, so the second tap of a double tap can hit another row.
    if (navigation.isFocused()) router.navigate(`/videos/${videoId}`);
  };
}
