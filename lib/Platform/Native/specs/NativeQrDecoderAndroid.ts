import {TurboModuleRegistry, type TurboModule} from 'react-native';

export interface Spec extends TurboModule {
  /** Resolves with null when the image holds no readable QR code. */
  decodeImage(imageBase64: string): Promise<string | null>;
}

/** Null on iOS, where AVFoundation decodes. */
export default TurboModuleRegistry.get<Spec>('QrDecoderAndroid');
