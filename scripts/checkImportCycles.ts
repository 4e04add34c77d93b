/** Fails if the files of src/, or its feature directories, import each other in a cycle. */
import { readdirSync, readFileSync } from 'node:fs';
import { posix as path, sep } from 'node:path';

import { preProcessFile } from 'typescript';

type ImportEdge = [importer: string, imported: string];

function listImportEdges(): ImportEdge[] {
  return readdirSync('src', { recursive: true, encoding: 'utf8' })
    .map((file) => file.replaceAll(sep, '/'))
    .filter((file) => /\.tsx?$/.test(file))
    .flatMap((file) =>
      preProcessFile(readFileSync(`src/${file}`, 'utf8'))
        .importedFiles.map(({ fileName }) => fileName)
        .filter((specifier) => specifier.startsWith('.') || specifier.startsWith('@/'))
        .map((specifier): ImportEdge => [
          file.replace(/(\.(web|ios|android))?\.tsx?$/, ''),
          specifier.startsWith('.') ? path.join(path.dirname(file), specifier) : specifier.slice(2),
        ]),
    );
}

function findCycle(edges: ImportEdge[]): string[] | undefined {
  const visitedNodes = new Set<string>();

  function visitNode(node: string, ancestors: string[]): string[] | undefined {
    if (ancestors.includes(node)) return [...ancestors.slice(ancestors.indexOf(node)), node];
    if (visitedNodes.has(node)) return undefined;
    visitedNodes.add(node);
    return edges
      .filter(([importer, imported]) => importer === node && imported !== node)
      .map(([, imported]) => visitNode(imported, [...ancestors, node]))
      .find(Boolean);
  }

  return edges.map(([importer]) => visitNode(importer, [])).find(Boolean);
}

function getFeatureDirectory(modulePath: string): string {
  return path.dirname(modulePath).split('/').slice(0, 2).join('/');
}

const fileEdges = listImportEdges();
const directoryEdges = fileEdges.map((edge) => edge.map(getFeatureDirectory) as ImportEdge);
const cycle = findCycle(fileEdges) ?? findCycle(directoryEdges);
if (cycle) {
  console.error(`Import cycle: ${cycle.join(' -> ')}`);
  process.exit(1);
}
