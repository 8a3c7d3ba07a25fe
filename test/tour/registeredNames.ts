import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import ts from 'typescript';

const COMPONENTS_DIRECTORY = path.join(import.meta.dirname, '../../mobile/components');

function findProperties(root: ts.Node, names: string[]): ts.PropertyAssignment[] {
  if (ts.isPropertyAssignment(root) && names.includes(root.name.getText())) return [root];
  return root.getChildren().flatMap((child) => findProperties(child, names));
}

function listNamesInFeature(filePath: string) {
  const source = ts.createSourceFile(filePath, readFileSync(filePath, 'utf8'), ts.ScriptTarget.Latest, true);
  const tabNames = findProperties(source, ['tabs', 'petTabs'])
    .flatMap(({ initializer }) => findProperties(initializer, ['name']))
    .map(({ initializer }) => (initializer as ts.StringLiteral).text);
  const screenAndSheetNames = findProperties(source, ['screens', 'sheets'])
    .flatMap(({ initializer }) => [...(initializer as ts.ObjectLiteralExpression).properties])
    .map(({ name }) => name.getText());
  return [...tabNames, ...screenAndSheetNames];
}

/** The tabs, screens and sheets of every `feature.ts`. The files are parsed, since Node cannot import React Native. */
export function listRegisteredNames() {
  return readdirSync(COMPONENTS_DIRECTORY, { recursive: true, encoding: 'utf8' })
    .filter((filePath) => path.basename(filePath) === 'feature.ts')
    .flatMap((filePath) => listNamesInFeature(path.join(COMPONENTS_DIRECTORY, filePath)));
}
