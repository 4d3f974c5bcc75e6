import {useEffect, useEffectEvent, useRef, useState} from 'react';
import {StyleSheet} from 'react-native';
import {Camera, type CameraRef} from 'react-native-vision-camera';
import type {QrScannerViewProps} from '../inputDevices';
import {encodeBase64} from './base64';
import NativeQrDecoderAndroid from './specs/NativeQrDecoderAndroid';

const SCAN_INTERVAL_MS = 250;
const FRAME_WIDTH = 640;
const JPEG_QUALITY = 70;

/** Resolves with null while the preview has no frame, as it starts or stops. */
async function captureFrame(camera: CameraRef): Promise<string | null> {
  const snapshot = await camera.takeSnapshot().catch(() => null);
  if (!snapshot) {
    return null;
  }
  const height = Math.round((snapshot.height * FRAME_WIDTH) / snapshot.width);
  const frame = await snapshot.resizeAsync(FRAME_WIDTH, height);
  const {buffer} = await frame.toEncodedImageDataAsync('jpg', JPEG_QUALITY);
  snapshot.dispose();
  frame.dispose();
  return encodeBase64(new Uint8Array(buffer));
}

/** Decodes preview frames with ZXing. Frames stay in memory. */
export function AndroidQrScannerView({isActive, onScan}: QrScannerViewProps) {
  const cameraRef = useRef<CameraRef>(null);
  const [isPreviewing, setIsPreviewing] = useState(false);
  const reportScan = useEffectEvent(onScan);

  useEffect(() => {
    if (!isActive || !isPreviewing) {
      return undefined;
    }
    let isStopped = false;
    let timer = setTimeout(scanFrame, SCAN_INTERVAL_MS);

    async function scanFrame() {
      try {
        const camera = cameraRef.current;
        const frame = camera && (await captureFrame(camera));
        const text =
          frame && (await NativeQrDecoderAndroid!.decodeImage(frame));
        if (text && !isStopped) {
          reportScan(text);
        }
      } finally {
        if (!isStopped) {
          timer = setTimeout(scanFrame, SCAN_INTERVAL_MS);
        }
      }
    }

    return () => {
      isStopped = true;
      clearTimeout(timer);
    };
  }, [isActive, isPreviewing]);

  return (
    <Camera
      ref={cameraRef}
      style={StyleSheet.absoluteFill}
      device="back"
      isActive={isActive}
      // A TextureView can be read without blocking, and clips to rounded corners.
      implementationMode="compatible"
      onPreviewStarted={() => setIsPreviewing(true)}
      onPreviewStopped={() => setIsPreviewing(false)}
    />
  );
}
