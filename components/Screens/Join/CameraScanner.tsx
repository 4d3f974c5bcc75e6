interface Props {
  isActive: boolean;
  /** Completes the permission prompt, such as "scan an invite". */ purpose: string;
  onScan(text: string): void;
}

export function CameraScanner(_props: Props) {
  return null;
}
