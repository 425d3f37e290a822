import { replaceEqualDeep } from "@tanstack/react-query";

/** More rows than a tablet shows at once. */
export const FIRST_PAGE_SIZE = 24;

/** Reads the first `limit` machines that match `filter`, and the number of all matches. */
export async function readMachinePage(repository, { filter, order, limit }) {
  const machines = await repository.list({ filter, order, limit });
  const totalCount = machines.length < limit ? machines.length : await repository.count(filter);
  return { machines, totalCount, filter };
}

/**
 * Returns `page` with every unchanged machine replaced by its object in `previousPage`, so that
 * memoized rows skip their render. React Query's default matches by index, which fails for every
 * row below one that moves.
 */
export function shareMachinesById(previousPage, page) {
  // An equal page must keep its identity: placeholder data passes through here on every render.
  if (replaceEqualDeep(previousPage, page) === previousPage) return previousPage;

  const previousById = new Map(previousPage?.machines.map((machine) => [machine.id, machine]));
  const machines = page.machines.map((machine) =>
    replaceEqualDeep(previousById.get(machine.id), machine),
  );
  return { ...page, machines };
}
