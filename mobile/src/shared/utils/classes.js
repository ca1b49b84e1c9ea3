/** Joins the class names that are there. */
export const classes = (...names) => names.filter(Boolean).join(" ");
