/** The files of the Android app's main source set. */
import {
  ANDROID_MAIN,
  KOTLIN_ROOT,
  listFiles,
  readXml,
  type XmlElement,
} from './nativeFiles';

export const MANIFEST_PATH = `${ANDROID_MAIN}/AndroidManifest.xml`;
export const kotlinFiles = listFiles([KOTLIN_ROOT], /\.kt$/);
export const resourceFiles = listFiles([`${ANDROID_MAIN}/res`], /\.xml$/);

/** `name` has the form `xml/shortcuts`. */
export function readResource(name: string): XmlElement {
  return readXml(`${ANDROID_MAIN}/res/${name}.xml`);
}
