import {readdirSync, readFileSync} from 'node:fs';
import {XMLParser} from 'fast-xml-parser';
import {resolveFromRoot} from '../../../dev/paths';

export const ANDROID_MAIN = 'android/app/src/main';
export const KOTLIN_ROOT = `${ANDROID_MAIN}/java/com/countalong/app`;
export const IOS_SOURCE_DIRECTORIES = [
  'ios/Countalong',
  'ios/CountalongWidgets',
  'ios/Shared',
];

/** Every path in this module is relative to the repository root. */
export function readText(filePath: string): string {
  return readFileSync(resolveFromRoot(filePath), 'utf8');
}

export function listFiles(directories: string[], pattern: RegExp): string[] {
  return directories
    .flatMap(directory =>
      readdirSync(resolveFromRoot(directory), {
        recursive: true,
        encoding: 'utf8',
      }).map(name => `${directory}/${name}`),
    )
    .filter(filePath => pattern.test(filePath))
    .sort();
}

/** Returns the first capture group of every match. */
export function findMatches(text: string, pattern: RegExp): string[] {
  return [...text.matchAll(pattern)].map(match => match[1]!);
}

export interface XmlElement {
  tag: string;
  attributes: Record<string, string>;
  children: XmlElement[];
  text: string;
}

type OrderedNode = Record<string, unknown>;

function convertNodes(nodes: OrderedNode[]): XmlElement[] {
  return nodes
    .filter(node => !('#text' in node))
    .map(({':@': attributes = {}, ...node}) => {
      const [tag, content] = Object.entries(node)[0] as [string, OrderedNode[]];
      return {
        tag,
        attributes: attributes as Record<string, string>,
        children: convertNodes(content),
        text: content.map(child => child['#text'] ?? '').join(''),
      };
    });
}

/** Returns the root element. Throws when the file is not well-formed. */
export function readXml(filePath: string): XmlElement {
  const parser = new XMLParser({
    preserveOrder: true,
    ignoreAttributes: false,
    ignoreDeclaration: true,
    attributeNamePrefix: '',
    parseTagValue: false,
  });
  return convertNodes(parser.parse(readText(filePath), true))[0]!;
}

export function findElements(root: XmlElement, tag: string): XmlElement[] {
  return root.children.flatMap(child => [
    ...(child.tag === tag ? [child] : []),
    ...findElements(child, tag),
  ]);
}

function convertPlistValue({tag, children, text}: XmlElement): unknown {
  switch (tag) {
    case 'dict':
      return Object.fromEntries(
        children.flatMap((child, index) =>
          child.tag === 'key'
            ? [[child.text, convertPlistValue(children[index + 1]!)]]
            : [],
        ),
      );
    case 'array':
      return children.map(convertPlistValue);
    case 'true':
    case 'false':
      return tag === 'true';
    default:
      return text;
  }
}

export function readPlist(filePath: string): Record<string, unknown> {
  const [dictionary] = readXml(filePath).children;
  return convertPlistValue(dictionary!) as Record<string, unknown>;
}
