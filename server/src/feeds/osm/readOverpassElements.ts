import { readFile } from 'node:fs/promises';
import * as z from 'zod';
import { formatZodError } from '../../utils/formatZodError.js';
import type { OsmElement, OsmNode, OsmRelation, OsmWay } from './types.js';

const coordinateShape = { lat: z.number(), lon: z.number() };
const elementShape = {
  id: z.number(),
  tags: z.record(z.string(), z.string()).optional(),
};

const overpassSchema = z.object({
  remark: z.string().optional(),
  elements: z.array(
    z.discriminatedUnion('type', [
      z.object({
        type: z.literal('node'),
        ...elementShape,
        ...coordinateShape,
      }),
      z.object({
        type: z.literal('way'),
        ...elementShape,
        nodes: z.array(z.number()),
        // `out geom` inlines node coordinates, with null for those outside its bounding box.
        geometry: z.array(z.object(coordinateShape).nullable()).default([]),
      }),
      z.object({
        type: z.literal('relation'),
        ...elementShape,
        members: z.array(
          z.object({ type: z.string(), ref: z.number(), role: z.string() }),
        ),
      }),
    ]),
  ),
});

type OverpassElement = z.infer<typeof overpassSchema>['elements'][number];

function parseOverpassJson(text: string): OverpassElement[] {
  const result = overpassSchema.safeParse(JSON.parse(text));
  if (!result.success) {
    throw new Error(`expected Overpass JSON (${formatZodError(result.error)})`);
  }

  // Overpass reports a timeout or memory limit as a remark after partial results.
  const { remark, elements } = result.data;
  if (remark?.includes('runtime error')) {
    throw new Error(`the Overpass result is incomplete (${remark})`);
  }
  return elements;
}

/**
 * Returns three batches: nodes, ways and relations. The file is parsed whole, because Overpass
 * may list a way before its nodes and repeat an element without its tags.
 */
export async function readOverpassElements(
  filePath: string,
): Promise<OsmElement[][]> {
  const nodes = new Map<number, OsmNode>();
  const ways = new Map<number, OsmWay>();
  const relations = new Map<number, OsmRelation>();
  const text = new TextDecoder().decode(await readFile(filePath));

  for (const element of parseOverpassJson(text)) {
    if (element.type === 'node') {
      addElement(nodes, element);
    } else if (element.type === 'relation') {
      addElement(relations, element);
    } else {
      const { id, nodes: refs, tags, geometry } = element;
      addElement(ways, { type: 'way', id, refs, tags });
      geometry.forEach((coordinate, index) => {
        if (coordinate) {
          addElement(nodes, { type: 'node', id: refs[index], ...coordinate });
        }
      });
    }
  }

  return [[...nodes.values()], [...ways.values()], [...relations.values()]];
}

function addElement<Element extends OsmElement>(
  elementsById: Map<number, Element>,
  element: Element,
): void {
  if (!elementsById.get(element.id)?.tags) {
    elementsById.set(element.id, element);
  }
}
