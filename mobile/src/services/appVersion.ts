import appConfig from '../../app.json';

export const APP_VERSION: string = appConfig.expo.version;
