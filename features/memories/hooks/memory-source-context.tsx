import { createContext, type ReactNode, useContext, useState } from 'react';
import { loadHiddenFilter } from '@/features/hidden';
import { useDatabase } from '@/lib/database/database-context';
import { useServices } from '@/lib/services/services-context';
import { createMemorySource, type MemorySource } from '../library/memory-source';

const MemorySourceContext = createContext<MemorySource | null>(null);

export function MemorySourceProvider({ children }: { children: ReactNode }) {
    const database = useDatabase();
    const { photoLibrary } = useServices();
    const [source] = useState(() =>
        createMemorySource({ database, photoLibrary, loadHiddenFilter })
    );
    return <MemorySourceContext value={source}>{children}</MemorySourceContext>;
}

export function useMemorySource(): MemorySource {
    const source = useContext(MemorySourceContext);
    if (!source) throw new Error('useMemorySource requires a MemorySourceProvider');
    return source;
}
