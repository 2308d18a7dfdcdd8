import Constants from 'expo-constants';

const metroAddress = __DEV__ && Constants.expoConfig?.hostUri ? `http://${Constants.expoConfig.hostUri}` : '';

export const serverAddress: string = (process.env.EXPO_PUBLIC_SERVER_URL ?? metroAddress).replace(/\/+$/, '');
