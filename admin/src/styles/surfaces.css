.tone-primary {
  --tone: var(--primary);
}

.tone-success {
  --tone: var(--ai);
}

.tone-info {
  --tone: var(--info);
}

.tone-warning {
  --tone: var(--warning);
}

.tone-danger {
  --tone: var(--danger);
}

.card,
.list,
dialog {
  border: 1px solid var(--border);
  border-radius: 22px;
  background: var(--card);
}

.card {
  padding: clamp(16px, 3vw, 24px);
}

.card-tinted {
  background-image: linear-gradient(
    135deg,
    color-mix(in srgb, var(--tone) 9%, transparent),
    transparent 70%
  );
}

.notice {
  display: flex;
  align-items: center;
  gap: 12px;
  width: 100%;
  padding: 12px 16px;
  border-radius: 16px;
  background: var(--raised);
  font-size: 0.875rem;
}

.notice > svg {
  color: var(--tone);
}

.notice > p {
  flex: 1;
}

.badge {
  padding: 3px 10px;
  border-radius: 999px;
  background: color-mix(in srgb, var(--tone) 11%, var(--card));
  color: var(--tone);
  font-size: 0.75rem;
  font-weight: 500;
  white-space: nowrap;
}

.card-tinted,
.notice,
.badge {
  border: 1px solid color-mix(in srgb, var(--tone) 36%, transparent);
}

.state-icon {
  display: grid;
  place-items: center;
  width: 64px;
  height: 64px;
  border: 1px solid var(--border-strong);
  border-radius: 50%;
  background: var(--control);
  color: var(--primary);
}

dialog {
  width: 27rem;
  padding: 24px;
  border-color: var(--border-strong);
  color: inherit;
}

dialog::backdrop {
  background: var(--scrim);
}

.dialog-actions {
  display: flex;
  flex-wrap: wrap;
  gap: 8px;
  margin-top: 8px;
}

.dialog-actions .button {
  flex: 1;
}
