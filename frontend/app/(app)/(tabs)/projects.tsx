import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { ProjectList } from '@/components/projects/ProjectList';
import { ActionButton, PageTitle, Screen } from '@/components/ui';
import { useOrganization } from '@/hooks/useSession';
import { spacing } from '@/theme';

export default function ProjectsRoute(): ReactNode {
  const organization = useOrganization();
  return (
    <Screen testID="projects-screen">
      <View style={styles.header}>
        <PageTitle
          overline={organization.name}
          title="Projects"
          actions={
            <ActionButton
              label="New project"
              icon="plus"
              isCompact
              onPress={() => router.push('/projects/new')}
            />
          }
        />
      </View>
      <ProjectList />
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: spacing.page },
});
