import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { repairWay } from './repairExtract';

function buildWay(nodeIds) {
  return `w7 v3 dV c0 t i0 u Thighway=primary,name=Main%20%St N${nodeIds}`;
}

describe('repairWay', () => {
  it('keeps the tags and the longest run of existing nodes of a line', () => {
    expect(repairWay(buildWay('n1,n2,n3,n4,n5,n6'), new Set(['n3']))).toBe(
      'w7 v4 dV Thighway=primary,name=Main%20%St Nn4,n5,n6'
    );
  });

  it('closes a ring whose first node is missing', () => {
    expect(repairWay(buildWay('n1,n2,n3,n4,n1'), new Set(['n1']))).toMatch(
      / Nn2,n3,n4,n2$/
    );
  });

  it('deletes a line with one node left', () => {
    expect(repairWay(buildWay('n1,n2'), new Set(['n2']))).toBe('w7 v4 dD');
  });

  it('deletes a ring with two nodes left', () => {
    expect(repairWay(buildWay('n1,n2,n3,n1'), new Set(['n2']))).toBe(
      'w7 v4 dD'
    );
  });

  it('never refers to a missing node', () => {
    const nodeIds = fc.array(
      fc.nat(9).map(id => `n${id}`),
      { minLength: 1 }
    );
    fc.assert(
      fc.property(nodeIds, nodeIds, (wayNodeIds, missingNodeIds) => {
        const way = repairWay(buildWay(wayNodeIds), new Set(missingNodeIds));
        const keptNodeIds = way.split(' N')[1]?.split(',') ?? [];
        expect(keptNodeIds.filter(id => missingNodeIds.includes(id))).toEqual(
          []
        );
      }),
      { seed: 1 }
    );
  });
});
