import './styles/index.css';

import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { StrictMode } from 'react';
import { createRoot } from 'react-dom/client';

import { FirebaseContext, type FirebaseClient } from './api/useFirebase';
import { App } from './App';

export function renderAdminPage(firebase: FirebaseClient): void {
  // The default network mode pauses requests while offline; this page reports that instead.
  const queryClient = new QueryClient({
    defaultOptions: {
      queries: { networkMode: 'always', refetchOnReconnect: true, retry: false },
      mutations: { networkMode: 'always' },
    },
  });
  createRoot(document.body.appendChild(document.createElement('div'))).render(
    <StrictMode>
      <FirebaseContext value={firebase}>
        <QueryClientProvider client={queryClient}>
          <App />
        </QueryClientProvider>
      </FirebaseContext>
    </StrictMode>,
  );
}
