appId: app.perennial.memories
name: Denied access offers the system settings, and granted access opens Today
---
- launchApp:
      clearState: true
      permissions:
          all: unset
- tapOn: Allow photo access
- tapOn: Don.t allow
- assertVisible: Open Settings
- launchApp:
      permissions:
          all: allow
- assertVisible: On this day
