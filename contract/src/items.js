/** An item's type. Only a forum, whose own `type` says what it is about, needs `itemType`. */
export const itemTypeOf = (item) => item.itemType ?? item.type;
