import type { Peer } from './frame-writer';
import type { RoutingKey } from './publication';

/** The peers of this instance, indexed by routing key. */
export interface ConnectionRegistry {
  addPeer: (peer: Peer, routingKeys: RoutingKey[]) => void;
  removePeer: (peer: Peer, routingKeys: RoutingKey[]) => void;
  findPeers: (routingKeys: RoutingKey[]) => Peer[];
}

export function createConnectionRegistry(): ConnectionRegistry {
  // Most keys have one peer, and an array of one takes a quarter of the memory of a Set.
  const peersByKey = new Map<RoutingKey, Peer[]>();

  return {
    addPeer(peer, routingKeys) {
      for (const key of routingKeys) peersByKey.set(key, peersByKey.get(key)?.concat(peer) ?? [peer]);
    },
    removePeer(peer, routingKeys) {
      for (const key of routingKeys) {
        const remainingPeers = peersByKey.get(key)?.filter((other) => other !== peer) ?? [];
        if (remainingPeers.length > 0) peersByKey.set(key, remainingPeers);
        else peersByKey.delete(key);
      }
    },
    findPeers(routingKeys) {
      const peers: Peer[] = [];
      for (const key of routingKeys) peersByKey.get(key)?.forEach((peer) => peers.push(peer));
      return peers;
    },
  };
}
