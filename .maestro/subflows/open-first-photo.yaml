appId: app.perennial.memories
---
- tapOn:
      text: Photo, .* ago, \d+ of \d+
      index: 0
- assertVisible: Share
