import { suspensionMessage } from "#contract";
import { Refusal } from "../errors.js";

function requireAccount(viewer) {
  if (!viewer) throw new Refusal("signed_out", "Sign in to do that.");
}

function requireMember(viewer) {
  requireAccount(viewer);
  if (viewer.suspension)
    throw new Refusal("suspended", suspensionMessage(viewer.suspension.reason));
  if (!viewer.username) throw new Refusal("username_required", "Choose a username first.");
}

const requireRole = (role) => (viewer) => {
  requireMember(viewer);
  if (viewer.role !== role) throw new Refusal("forbidden", `Only ${role}s can do that.`);
};

/** Who may call a route. Every route names one of these as its `access`. */
export const ACCESS = {
  anyone: () => {},
  /** Signed in, even if suspended or still without a username. */
  account: requireAccount,
  member: requireMember,
  editor: requireRole("editor"),
  moderator: requireRole("moderator"),
};
