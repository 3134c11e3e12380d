appId: app.perennial.memories
name: A calendar day opens its memories and earns no visit
---
- runFlow: ../subflows/launch-app.yaml
- tapOn: Streak, 0 days
- tapOn: Previous month
- tapOn: \w+ 15, \d{4}
- tapOn: Back to today
- assertVisible: Streak, 0 days
