import {useEffect} from 'react';
import {Vibration} from 'react-native';
import {create} from 'zustand';
import {useServices} from '../services/useServices.js';

// A trill, which nobody could take for the compression beat.
export const RING_CLICKS_PER_MINUTE = 720;
const VIBRATION_PATTERN_MS = [0, 500, 500, 500];

// The phone plays one beat at a time, so whatever wants a sound asks for it here.
const useWanted = create(() => ({beatsPerMinute: null, ringers: 0}));

export function useBeat(beatsPerMinute, isOn) {
  useEffect(() => {
    if (!isOn) {
      return undefined;
    }
    useWanted.setState({beatsPerMinute});
    return () => useWanted.setState({beatsPerMinute: null});
  }, [beatsPerMinute, isOn]);
}

export function useRing(isOn) {
  useEffect(() => {
    if (!isOn) {
      return undefined;
    }
    Vibration.vibrate(VIBRATION_PATTERN_MS);
    useWanted.setState(({ringers}) => ({ringers: ringers + 1}));
    return () => useWanted.setState(({ringers}) => ({ringers: ringers - 1}));
  }, [isOn]);
}

/** Plays what is wanted, a ring ahead of a beat. It needs no permission, and sounds on a muted phone. */
export function usePlaySounds() {
  const {metronome} = useServices();
  const rate = useWanted(({beatsPerMinute, ringers}) => (ringers > 0 ? RING_CLICKS_PER_MINUTE : beatsPerMinute));

  useEffect(() => {
    if (rate === null) {
      return undefined;
    }
    metronome.start(rate);
    return () => metronome.stop();
  }, [rate, metronome]);
}
