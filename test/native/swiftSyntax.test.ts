import swift from '@ast-grep/lang-swift';
import {parse, registerDynamicLanguage, type SgNode} from '@ast-grep/napi';
import {
  IOS_SOURCE_DIRECTORIES,
  listFiles,
  readText,
} from './support/nativeFiles';

registerDynamicLanguage({swift});

/** The parser recovers from a missing token by inserting a zero-width leaf. */
function findErrorLines(node: SgNode): number[] {
  const {start, end} = node.range();
  const isError =
    node.kind() === 'ERROR' || (node.isLeaf() && start.index === end.index);
  return isError ? [start.line + 1] : node.children().flatMap(findErrorLines);
}

function checkSyntax(source: string): number[] {
  return findErrorLines(parse('swift', source).root());
}

test('detects a missing parenthesis', () => {
  expect(checkSyntax('func run() {\n  print("a"\n}\n')).not.toEqual([]);
});

test.each(listFiles(IOS_SOURCE_DIRECTORIES, /\.swift$/))(
  '%s parses',
  filePath => {
    expect(checkSyntax(readText(filePath))).toEqual([]);
  },
);
