import NetInfo from '@react-native-community/netinfo';
import type { Connectivity } from '../services/device';

// The Firestore listeners already show whether the server is reachable, so NetInfo need not poll.
NetInfo.configure({ reachabilityShouldRun: () => false });

export const connectivity: Connectivity = {
  subscribe: listener => NetInfo.addEventListener(state => listener(state.isConnected !== false)),
};
