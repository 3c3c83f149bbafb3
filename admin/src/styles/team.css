.invite-fields {
  display: grid;
  align-items: start;
  gap: 12px;
}

.invite-fields .button {
  min-height: 3.625rem;
  padding: 0 24px;
  font-size: 1rem;
}

.list-title {
  margin-top: 12px;
}

.list {
  list-style: none;
}

.row {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 10px 12px;
  padding: 14px clamp(16px, 3vw, 24px);
}

.row + .row {
  border-top: 1px solid var(--border);
}

.row-text {
  flex: 1 1 8rem;
  min-width: 0;
}

.row-actions {
  display: flex;
  flex-wrap: wrap;
  gap: 8px;
  width: 100%;
  padding-left: 56px;
}

.row-actions select {
  min-height: 44px;
  padding-left: 16px;
  border: 1px solid var(--border-strong);
  border-radius: 999px;
  background: var(--control);
  font-size: 0.875rem;
}

.avatar {
  display: grid;
  flex: none;
  place-items: center;
  width: 44px;
  height: 44px;
  border-radius: 50%;
  background: color-mix(in srgb, var(--primary) 11%, transparent);
  color: var(--primary);
  font-weight: 600;
}

.avatar-pending {
  border: 1px dashed var(--text-muted);
  background: none;
  color: var(--text-muted);
}

@media (min-width: 40rem) {
  .invite-fields {
    grid-template-columns: 1fr 9rem auto;
  }

  .row-actions {
    width: auto;
    padding-left: 0;
  }
}
