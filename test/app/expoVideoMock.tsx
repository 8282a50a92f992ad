import { EventEmitter } from 'expo';
import { useMemo } from 'react';
import { View } from 'react-native';

/** A test reaches the player as the `player` prop of the element "videoView", and can `emit` its events. */
export function useVideoPlayer(source, setup) {
  return useMemo(() => {
    const player = Object.assign(new EventEmitter(), { source, status: 'readyToPlay', play: jest.fn() });
    setup?.(player);
    return player;
  }, [source]);
}

export function VideoView(props) {
  return <View testID="videoView" {...props} />;
}
