.product {
    display: flex;
    align-items: center;
    gap: 16px;
}

.puzzle {
    flex: none;
    width: 72px;
    height: 72px;
    border-radius: 12px;
    background:
        url('jigsaw.svg') -1px -1px / 24.5px,
        url('flower.svg') center / 56px no-repeat,
        #ffe08a;
}

.row {
    display: flex;
    justify-content: space-between;
    gap: 16px;
    padding-top: 12px;
    border-top: 1px solid var(--border);
}

.row.total {
    font-weight: 700;
}

.field {
    display: grid;
    align-content: start;
    gap: 4px;
}

.field-pair {
    display: grid;
    grid-template-columns: 1fr 1fr;
    gap: 12px;
}

.field input,
.field select {
    width: 100%;
    min-height: 48px;
    padding: 0 12px;
    border: 1px solid var(--border);
    border-radius: 12px;
    background: var(--control);
    color: inherit;
    font: inherit;
}

.field [aria-invalid='true'] {
    border-color: var(--destructive);
}

.error {
    color: var(--destructive);
    font-size: 0.8125rem;
}

.option {
    display: flex;
    align-items: center;
    gap: 12px;
    min-height: 48px;
    padding: 8px 12px;
    border-radius: 12px;
    background: var(--control);
}

.option input {
    width: 20px;
    height: 20px;
    accent-color: var(--foreground);
}

.photo {
    justify-self: center;
    max-width: 100%;
    max-height: 220px;
    border-radius: 12px;
}

.steps {
    display: grid;
    grid-template-columns: repeat(4, 1fr);
    gap: 4px;
    padding: 0;
    color: var(--muted);
    font-size: 0.8125rem;
    list-style: none;
}

.steps li::before {
    content: '';
    display: block;
    height: 4px;
    margin-bottom: 6px;
    border-radius: 2px;
    background: var(--border);
}

.steps .completed::before {
    background: var(--success);
}

.steps [aria-current] {
    color: var(--success);
    font-weight: 600;
}
