flows:
    - flows/*
