import { readMachinePage, shareMachinesById } from "@/hooks/queries/machinePage";
import { createSeededDatabase } from "../support/seededDatabase";

const createPage = (...ids) => ({ machines: ids.map((id) => ({ id, status: "free" })) });

test.each([2, 3, 4])("a page limited to %i rows counts all 3 matches", async (limit) => {
  const labels = ["W1", "W2", "W3", "Dryer"];
  const { repository } = await createSeededDatabase(labels.map((label) => ({ label })));

  const page = await readMachinePage(repository, { filter: { text: "w" }, order: "label", limit });

  expect(page.totalCount).toBe(3);
});

test("an equal page keeps its identity", () => {
  const previousPage = createPage("a", "b");

  expect(shareMachinesById(previousPage, createPage("a", "b"))).toBe(previousPage);
});

test("a machine that moves keeps its identity", () => {
  const previousPage = createPage("a", "b");

  const { machines } = shareMachinesById(previousPage, createPage("b", "a"));

  expect(machines[1]).toBe(previousPage.machines[0]);
});
