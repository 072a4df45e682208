import type { Peer } from './frame-writer';
import type { RoutingKey } from './publication';

/** The peers of this instance, indexed by routing key. */
export interface ConnectionRegistry {
  addPeer: (peer: Peer, routingKeys: RoutingKey[]) => void;
  removePeer: (peer: Peer, routingKeys: RoutingKey[]) => void;
  findPeers: (routingKeys: RoutingKey[]) => Peer[];
}

export function createConnectionRegistry(): ConnectionRegistry {
  const peersByKey = new Map<RoutingKey, Set<Peer>>();

  return {
    addPeer(peer, routingKeys) {
      for (const key of routingKeys) peersByKey.set(key, (peersByKey.get(key) ?? new Set<Peer>()).add(peer));
    },
    removePeer(peer, routingKeys) {
      for (const key of routingKeys) {
        const peers = peersByKey.get(key);
        peers?.delete(peer);
        if (peers?.size === 0) peersByKey.delete(key);
      }
    },
    findPeers(routingKeys) {
      const peers: Peer[] = [];
      for (const key of routingKeys) peersByKey.get(key)?.forEach((peer) => peers.push(peer));
      return peers;
    },
  };
}
