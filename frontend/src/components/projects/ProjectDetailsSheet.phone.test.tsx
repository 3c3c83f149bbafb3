import { buildCapture, buildChildOf } from '@gablebid/dev/testing/builders/coreBuilders';
import { pressControl, renderApp } from '@gablebid/dev/testing/jest/renderApp';
import {
  createCompanyWithProject,
  createMemberAccount,
  listOnServer,
  saveOnServer,
} from '@gablebid/dev/testing/server';
import { screen, waitFor } from '@testing-library/react-native';
import { Linking, Platform } from 'react-native';

async function openDetails({ member, project }) {
  await renderApp({ member, url: `/projects/${project.id}` });
  await pressControl('Project details');
}

test("dials the customer's number without its extension", async () => {
  await openDetails(
    await createCompanyWithProject({ project: { customerPhone: '(303) 555-0118 ext. 4' } }),
  );

  await pressControl(/^Call/);

  expect(Linking.openURL).toHaveBeenLastCalledWith('tel:3035550118');
});

test("opens the address in the phone's maps app", async () => {
  await openDetails(await createCompanyWithProject({ project: { address: '5th & Main #2' } }));

  await pressControl(/^Directions/);

  const scheme = Platform.select({ ios: 'maps://?daddr=', android: 'geo:0,0?q=' });
  expect(Linking.openURL).toHaveBeenLastCalledWith(`${scheme}5th%20%26%20Main%20%232`);
});

test("deletes the project's captures after confirmation", async () => {
  const company = await createCompanyWithProject();
  await saveOnServer('captures', [buildCapture(buildChildOf(company.project))]);
  await openDetails(company);

  await pressControl('Delete project');
  await pressControl('Delete for good');

  await waitFor(async () =>
    expect(await listOnServer('captures', company.member.orgId)).toEqual([]),
  );
});

test("does not offer a member to delete a teammate's project", async () => {
  const { project } = await createCompanyWithProject();

  await openDetails({
    project,
    member: await createMemberAccount({ orgId: project.orgId, role: 'member' }),
  });

  await screen.findByText('Edit project');
  expect(screen.queryByText('Delete project')).not.toBeOnTheScreen();
});
