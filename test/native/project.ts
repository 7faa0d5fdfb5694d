import { prebuild } from './prebuild';

export const project = await prebuild('https://twofold.example');
export const info = project.plist('ios/Twofold/Info.plist');
export const { manifest } = await project.xml('android/app/src/main/AndroidManifest.xml');
export const [application] = manifest.application;

export const getAndroidName = (element) => element.$['android:name'];
