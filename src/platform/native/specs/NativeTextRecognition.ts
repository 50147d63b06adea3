import { TurboModuleRegistry, type TurboModule } from 'react-native';

/** Coordinates are fractions of the upright image, with the origin at the top left. */
export type TextLine = {
  text: string;
  x: number;
  y: number;
  width: number;
  height: number;
};

/** Vision on iOS and the bundled ML Kit model on Android. */
export interface Spec extends TurboModule {
  recognizeText(imageUri: string): Promise<TextLine[]>;
}

export default TurboModuleRegistry.getEnforcing<Spec>('TextRecognition');
