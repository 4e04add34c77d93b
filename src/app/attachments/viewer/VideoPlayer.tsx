import { useEventListener } from 'expo';
import { useVideoPlayer, VideoView } from 'expo-video';
import { useRef } from 'react';
import { Platform, StyleSheet } from 'react-native';

// A phone's own full-screen player is a separate screen, which the lock does not cover.
const FULLSCREEN_OPTIONS = { enable: Platform.OS === 'web' };

/** Starts to play once the video has loaded. */
export function VideoPlayer({ uri, onError }: { uri: string; onError: () => void }) {
  const player = useVideoPlayer(uri);
  const hasStartedRef = useRef(false);

  useEventListener(player, 'statusChange', ({ status }) => {
    if (status === 'error') onError();
    // Seeking also ends in this status, and must not resume a paused video.
    if (status === 'readyToPlay' && !hasStartedRef.current) {
      hasStartedRef.current = true;
      player.play();
    }
  });

  // Android's default surface does not follow the pager's transform.
  return (
    <VideoView
      player={player}
      playsInline
      fullscreenOptions={FULLSCREEN_OPTIONS}
      surfaceType="textureView"
      style={styles.video}
    />
  );
}

const styles = StyleSheet.create({ video: { width: '100%', height: '100%' } });
