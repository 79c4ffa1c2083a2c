.on-site ul {
  border: 1px solid var(--surface-muted);
  border-radius: 12px;
  max-width: 640px;
}

.on-site li {
  align-items: center;
  display: flex;
  gap: 12px;
  justify-content: space-between;
  overflow-wrap: anywhere;
  padding: 8px 8px 8px 14px;
}

.on-site li + li {
  border-top: 1px solid var(--surface-muted);
}

.on-site strong {
  color: var(--text);
  font-size: 16px;
  font-weight: 600;
  margin-right: 4px;
}

.on-site button {
  background: var(--surface-muted);
  border-radius: 22px;
  cursor: pointer;
  min-height: 44px;
  padding: 0 16px;
  white-space: nowrap;
}
