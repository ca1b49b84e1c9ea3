/** Which connections are in which named rooms. */
export function createRooms() {
  const members = new Map();
  return {
    join: (room, connection) => members.set(room, (members.get(room) ?? new Set()).add(connection)),
    leave(room, connection) {
      members.get(room)?.delete(connection);
      if (members.get(room)?.size === 0) members.delete(room);
    },
    in: (room) => [...(members.get(room) ?? [])],
  };
}
