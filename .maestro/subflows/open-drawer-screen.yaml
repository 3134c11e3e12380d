appId: app.perennial.memories
---
- tapOn: Open menu
- tapOn: ${SCREEN}
