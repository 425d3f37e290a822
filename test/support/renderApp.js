import { render } from "@testing-library/react-native";
import { App } from "@/App";
import { openMachineRepository } from "@/repositories/machineRepository";
import { advanceTime } from "./actions";
import { createFakeRepository } from "./fakeRepository";
import { createSeededDatabase } from "./seededDatabase";

/** Renders the app on `openRepository` and returns its mocked services. */
export async function renderAppWith(openRepository) {
  const services = {
    openRepository,
    showToast: jest.fn(),
    triggerHaptic: jest.fn(),
    moveAccessibilityFocus: jest.fn(),
  };
  render(<App services={services} />);
  await advanceTime();
  return services;
}

export const renderAppOnFile = (file) => renderAppWith(() => openMachineRepository(file.connect()));

/** Renders the app on real SQLite. `repository` is a second view of the same database. */
export async function renderApp(seeds) {
  const { file, repository } = await createSeededDatabase(seeds);
  return { file, repository, ...(await renderAppOnFile(file)) };
}

/** Renders the app on the in-memory fake, which holds one machine per entry of `fieldsList`. */
export async function renderAppOnFake(fieldsList = [], initialFailures = {}) {
  const { repository, openRepository, failures } = createFakeRepository();
  for (const fields of fieldsList) await repository.create(fields);
  Object.assign(failures, initialFailures);
  return { repository, failures, ...(await renderAppWith(openRepository)) };
}
